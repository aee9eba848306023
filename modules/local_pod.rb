# What CocoaPods asks of every pod. Ours are used only from this checkout.
module LocalPod
  IOS_VERSION = '16.4'

  def self.describe(pod, name, summary)
    pod.name = name
    pod.summary = summary
    pod.version = '1.0.0'
    pod.authors = 'Nitpick'
    pod.license = 'Proprietary'
    pod.homepage = 'docs/phone-builds.md'
    pod.source = { git: '' }
    pod.platforms = { ios: IOS_VERSION }
    pod.swift_version = '5.0'
  end
end
