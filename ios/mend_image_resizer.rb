# The resizer names two things that no longer exist: the RCT-Folly pod, and AssetsLibrary, which
# it uses only for addresses that this app never passes. Safe to run again.
def mend_image_resizer(folder)
  edit = ->(name, &change) do
    path = File.join(folder, name)
    File.write(path, change.call(File.read(path)))
  end

  edit.call('react-native-image-resizer.podspec') do |spec|
    spec.gsub(/^ *s\.dependency "(RCT-Folly|React-Codegen)"\n/, '').sub("'AssetsLibrary', ", '')
  end
  edit.call('ios/ImageResizer.mm') do |source|
    source
      .sub(%r{^#import <AssetsLibrary/.*\n}, '')
      .sub(/__block NSMutableDictionary\* res = nil;.*?return res;/m, 'return nil;')
  end
end
