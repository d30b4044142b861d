import {errorCodes, pick, types} from '@react-native-documents/picker';

export const createFilePickerService = () => ({
  pickAudioFile: async () => {
    try {
      // The system types a file by its extension, so an audio filter would
      // hide a misnamed song. The decoder goes by content.
      const [{uri, name, size}] = await pick({type: [types.allFiles]});
      return {uri, name: name ?? 'Imported song', sizeBytes: size};
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
});
