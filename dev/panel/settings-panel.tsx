import type { ReactNode } from 'react';
import type { TextFile } from '../../src/platform/settings';
import { useObservable } from '../../src/runtime/hooks';
import { Button, Chip, Text } from '../../src/ui';
import { PanelGroup, type PanelProps } from './panel-controls';

const PROMPT_OPTIONS = [
  { label: 'Unlock', result: 'success' },
  { label: 'Cancel', result: 'cancelled' },
  { label: 'No screen lock', result: 'unavailable' },
] as const;

function downloadFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
}

function uploadFile(onText: (text: string) => void): void {
  const input = document.createElement('input');
  input.type = 'file';
  input.onchange = () => void input.files?.[0]?.text().then(onText);
  input.click();
}

export function SettingsPanel({ platform: { settings } }: PanelProps): ReactNode {
  const authenticationResult = useObservable(settings.authenticationResult);
  const lastFile = useObservable(settings.exportedFiles).at(-1);
  const pickedText = useObservable(settings.pickedText);
  const isScreenKeptOn = useObservable(settings.isScreenKeptOn);
  return (
    <>
      <PanelGroup title="App lock prompt" footnote={isScreenKeptOn ? 'The app keeps the screen on.' : undefined}>
        {PROMPT_OPTIONS.map(({ label, result }) => (
          <Chip
            key={result}
            label={label}
            isSelected={result === authenticationResult}
            onPress={() => settings.authenticationResult.set(result)}
          />
        ))}
      </PanelGroup>
      <PanelGroup title="Files" footnote="The app's file picker returns the uploaded file.">
        <Button variant="neutral" label="Upload a file" onPress={() => uploadFile(settings.pickedText.set)} />
        {lastFile && (
          <Button variant="neutral" label={`Download ${lastFile.name}`} onPress={() => downloadFile(lastFile)} />
        )}
        {pickedText !== null && <Text variant="state">Uploaded {pickedText.length} characters</Text>}
      </PanelGroup>
    </>
  );
}
