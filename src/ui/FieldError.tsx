import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** A short error under a field. */
export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="secondaryStrong" color="danger">
      {message}
    </AppText>
  );
}
