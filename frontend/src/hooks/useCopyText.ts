import { useServices } from './useRuntime';
import { useToast } from './useToast';

/** Returns a function that copies text to the clipboard and tells the member the outcome. */
export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  const showToast = useToast();
  return (text) => {
    void clipboard
      .copyText(text)
      .then(
        () => 'Copied.',
        () => "Couldn't copy that. Please try again.",
      )
      .then(showToast);
  };
}
