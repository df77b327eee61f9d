import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** Disables the iOS "Undo Typing" alert, which uses the same gesture as shake to add. */
const withoutShakeToEdit: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    application.applicationSupportsShakeToEdit = false',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'withoutShakeToEdit',
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withoutShakeToEdit;
