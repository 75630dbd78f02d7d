import { useMutation } from '@tanstack/react-query';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { useState } from 'react';
import { useErrorText } from '../../../../locales/error-text';
import { ApiError } from '../../../../services/api-error';
import { useUploadPhoto } from '../../../../services/menu-editor';
import { uploadForm } from '../../../../services/upload-form';

export function usePhotoPicker(onUploaded: (photoUrl: string) => void) {
  const errorText = useErrorText();
  const upload = useUploadPhoto();
  const [progress, setProgress] = useState(0);

  const { mutate, error } = useMutation({
    async mutationFn() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        // An iPhone then hands over JPEG in place of HEIC, which the server cannot read.
        preferredAssetRepresentationMode:
          UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      const [picked] = assets ?? [];
      if (!picked) return;
      setProgress(0);
      const { photoUrl } = await upload.mutateAsync({
        form: await uploadForm({ ...picked, name: picked.fileName ?? 'photo' }),
        onProgress: setProgress,
      });
      onUploaded(photoUrl);
    },
  });

  return {
    pick: () => mutate(),
    uploading: upload.isPending,
    progress,
    // On the web, the picker itself throws at a file that is no picture.
    problem:
      error &&
      (error instanceof ApiError
        ? errorText(error)
        : 'That file could not be opened as a picture. Use JPEG, PNG or WebP.'),
  };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
