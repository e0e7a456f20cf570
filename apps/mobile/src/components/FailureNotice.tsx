/** Says why the user's last action failed. Renders nothing without a message. */
import { Notice } from './ui/Notice';

export function FailureNotice({ message }: { message: string | undefined }) {
  return message !== undefined && <Notice role="alert" tone="danger" icon="error" text={message} />;
}
