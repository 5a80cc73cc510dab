import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { IconBadge } from '../../ui/IconBadge';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ScreenFooter } from '../../ui/ScreenFooter';

const TONE_COLORS = {
  neutral: { color: 'primary', background: 'surfaceMuted' },
  success: { color: 'onPrimary', background: 'primary' },
  error: { color: 'danger', background: 'dangerTint' },
} as const;

type StatusScreenProps = PropsWithChildren<{
  header?: ReactNode;
  icon: LucideIcon;
  tone?: keyof typeof TONE_COLORS;
  title: string;
  message: string;
  /** Buttons, fixed at the bottom edge. */
  actions?: ReactNode;
}>;

/** A screen that states and announces one status. `children` follow the message. Needs no navigator. */
export function StatusScreen({
  header = <ScreenHeader />,
  icon,
  tone = 'neutral',
  title,
  message,
  actions,
  children,
}: StatusScreenProps) {
  useAnnouncement(title);
  return (
    <Screen header={header} footer={actions && <ScreenFooter>{actions}</ScreenFooter>}>
      <EmptyState
        illustration={<IconBadge icon={icon} size={72} {...TONE_COLORS[tone]} />}
        title={title}
        message={message}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}
