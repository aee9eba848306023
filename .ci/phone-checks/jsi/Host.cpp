// Usage: host SCRIPT PATH. Runs the script with the TurboModule, until it calls `finish`.
#include <JSCRuntime.h>
#include <NitpickCoreModule.h>
#include <fcntl.h>

#include <condition_variable>
#include <fstream>
#include <iostream>
#include <queue>
#include <sstream>

using namespace facebook;

namespace {

class MainThread : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& work) noexcept override {
    std::lock_guard lock(mutex_);
    queue_.push(std::move(work));
    changed_.notify_one();
  }

  void invokeSync(react::CallFunc&&) override {
    throw std::logic_error("The module must not wait for JavaScript");
  }

  react::CallFunc next() {
    std::unique_lock lock(mutex_);
    changed_.wait(lock, [this] { return !queue_.empty(); });
    react::CallFunc work = std::move(queue_.front());
    queue_.pop();
    return work;
  }

 private:
  std::mutex mutex_;
  std::condition_variable changed_;
  std::queue<react::CallFunc> queue_;
};

void define(jsi::Runtime& runtime, const char* name, std::function<int(std::string)> function) {
  const auto call = [function](jsi::Runtime& caller, const jsi::Value&, const jsi::Value* arguments,
                               size_t) {
    return function(arguments->asString(caller).utf8(caller));
  };
  const auto id = jsi::PropNameID::forAscii(runtime, name);
  runtime.global().setProperty(runtime, id,
                               jsi::Function::createFromHostFunction(runtime, id, 1, call));
}

}  // namespace

int main(int, char** arguments) {
  const auto owner = jsc::makeJSCRuntime();
  jsi::Runtime& runtime = *owner;
  const auto mainThread = std::make_shared<MainThread>();
  const auto module = std::make_shared<react::NitpickCoreModule>(mainThread);
  runtime.global().setProperty(runtime, "nativeCore",
                               jsi::Object::createFromHostObject(runtime, module));
  runtime.global().setProperty(runtime, "path", jsi::String::createFromUtf8(runtime, arguments[2]));

  std::optional<std::string> problem;
  define(runtime, "openPath", [](std::string path) { return open(path.c_str(), O_RDONLY); });
  define(runtime, "finish", [&](std::string text) {
    problem = text;
    return 0;
  });

  std::stringstream script;
  script << std::ifstream(arguments[1]).rdbuf();
  runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()), arguments[1]);
  for (runtime.drainMicrotasks(); !problem; runtime.drainMicrotasks()) mainThread->next()(runtime);

  std::cout << (problem->empty() ? "The TurboModule probed the file." : *problem) << std::endl;
  // React Native's own order of tearing down is not at hand here.
  std::_Exit(problem->empty() ? 0 : 1);
}
