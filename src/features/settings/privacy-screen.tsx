import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { Button, ListRow, type ListRowProps, Notice, Screen, Section } from '../../ui';

const TOPICS: { title: string; rows: Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'>[] }[] = [
  {
    title: 'Stays on this device',
    rows: [
      {
        icon: 'key-outline',
        tone: 'secure',
        title: 'Your sign-in',
        subtitle: "Tokens and custom headers are encrypted with Android's keystore. Your password is never saved.",
      },
      {
        icon: 'view-dashboard-outline',
        tone: 'secure',
        title: 'Dashboards, widgets, tags and alerts',
        subtitle: "They are left out of Android's cloud backup. A dashboard that you share is stored on your hub.",
      },
    ],
  },
  {
    title: 'Goes to your hub',
    rows: [
      {
        icon: 'cellphone',
        tone: 'cool',
        title: 'This device',
        subtitle: 'Its name, model, Android version and app version, and the commands that you give.',
      },
      {
        icon: 'map-marker-outline',
        tone: 'cool',
        title: 'Location and sensors',
        subtitle: 'Only those that you turn on. Zones only sends zone names, never coordinates.',
      },
      {
        icon: 'tray-arrow-down',
        tone: 'cool',
        title: 'Missed alerts',
        subtitle: "Only if you keep them. Everyone in your household can read them in the hub's activity log.",
      },
      {
        icon: 'microphone-outline',
        tone: 'cool',
        title: 'Your voice',
        subtitle: "Only while you talk to Assist. Your hub's settings decide where speech is processed.",
      },
    ],
  },
  {
    title: 'Involves others, if you use it',
    rows: [
      {
        icon: 'google-play',
        tone: 'transition',
        title: 'Google Play services',
        subtitle:
          'They supply your location and detect zones. They also carry your favourites and commands to and from a nearby watch.',
      },
      {
        icon: 'cloud-outline',
        tone: 'transition',
        title: 'Home Assistant Cloud',
        subtitle: 'With the cloud relay on, encrypted traffic to your hub can pass through it.',
      },
      {
        icon: 'assistant',
        tone: 'transition',
        title: 'Your voice assistant and Android Auto',
        subtitle: 'They handle what you say to them and what they show, under their own terms.',
      },
      {
        icon: 'image-outline',
        tone: 'transition',
        title: 'Pictures in alerts',
        subtitle: 'A picture on another website loads only when you allow it.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  const { permissions } = useRuntime().platform;
  return (
    <Screen title="Privacy">
      <Notice
        kind="success"
        icon="shield-check-outline"
        title="The app collects nothing"
        message="It has no account, analytics, adverts, crash reports or push service, and its makers run no server."
      />
      {TOPICS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </Section>
      ))}
      <Button
        variant="tonal"
        icon="cog-outline"
        label="Review app permissions"
        onPress={() => void permissions.openSettings()}
      />
    </Screen>
  );
}
