import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import { useShowError } from '../../hooks/useShowError';
import type { PickedFile } from '../../platform/mediaServices';

/** Opens the system's file picker. It is pending while the file is copied, as from a cloud drive. */
export function usePickBackup(
  onPicked: (file: PickedFile) => void,
): UseMutationResult<PickedFile | null, Error, void> {
  const { documentPicker } = usePlatform();
  return useMutation<PickedFile | null>({
    mutationFn: () => documentPicker.pickFile(),
    onSuccess: file => file && onPicked(file),
    onError: useShowError(),
  });
}
