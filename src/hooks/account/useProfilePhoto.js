import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { deletePhoto, uploadPhoto } from '../../api/currentUser';
import { useServices } from '../../providers/ServicesProvider';
import { useUpdatePublicProfile } from './useUpdatePublicProfile';

export function useProfilePhoto() {
  const { pickSquarePhoto } = useServices();
  const [uploadFraction, setUploadFraction] = useState(0);

  const uploadMutation = useUpdatePublicProfile((file) => {
    setUploadFraction(0);
    return uploadPhoto(file, setUploadFraction);
  });

  const pickMutation = useMutation({
    mutationFn: () => pickSquarePhoto(),
    onMutate: () => uploadMutation.reset(),
    onSuccess: ({ status, file }) => {
      if (status === 'picked') {
        uploadMutation.mutate(file);
      }
    },
  });

  return {
    pickPhoto: () => pickMutation.mutate(),
    retryUpload: () => uploadMutation.mutate(uploadMutation.variables),
    isBusy: pickMutation.isPending || uploadMutation.isPending,
    uploadFraction: uploadMutation.isPending ? uploadFraction : null,
    uploadError: uploadMutation.error,
    isAccessDenied: pickMutation.data?.status === 'denied',
    isUnreadable: pickMutation.isError || uploadMutation.error?.code === 'validation_failed',
  };
}

export function useRemovePhoto() {
  return useUpdatePublicProfile(deletePhoto);
}
