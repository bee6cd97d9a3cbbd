import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { IconText } from '../IconText';

/** Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <IconText role="alert" aria-live="polite" icon={CircleAlert} color="wrong">
      {message}
    </IconText>
  ) : null;
}
