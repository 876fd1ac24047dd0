import { useServices } from '../providers/ServicesProvider.js';
import { useWriteMutation } from './useWriteMutation.js';

/** `mutate(input)` opens the share sheet with the `{ name, mime, base64 }` that `fetchFile(firebase, input)` returns. */
export function useShareFile(fetchFile) {
  const { fileService } = useServices();
  return useWriteMutation({
    write: async (firebase, input) => fileService.shareFile(await fetchFile(firebase, input)),
  });
}
