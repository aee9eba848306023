type Task = () => Promise<void>;

/**
 * Runs one task at a time. Of those handed in meanwhile, only the newest runs
 * next. A task deals with its own failure.
 */
export const newestWins = () => {
  let isBusy = false;
  let waiting: Task | undefined;
  const run = (task: Task) => {
    waiting = isBusy ? task : undefined;
    if (!isBusy) {
      isBusy = true;
      task().finally(() => {
        isBusy = false;
        if (waiting) {
          run(waiting);
        }
      });
    }
  };
  return run;
};
