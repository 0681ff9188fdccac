import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from './IconTile';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Layout';
import { showErrorToast } from '../../feedback/toastStore';

const SKIP_SECONDS = 10;

function formatPosition(seconds: number): string {
  const wholeSeconds = Math.floor(seconds || 0);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function AudioPlayer({ title, uri }: { title?: string; uri: string }): ReactElement {
  const { t } = useTranslation();
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    if (currentTime >= duration) await player.seekTo(0);
    player.play();
  }

  function skipBy(seconds: number): void {
    player.seekTo(Math.min(Math.max(currentTime + seconds, 0), duration)).catch(showErrorToast);
  }

  return (
    <Card>
      <Column align="center">
        <IconTile icon="headset-outline" tone="accent" size="large" />
        {title ? (
          <Text variant="section" align="center">
            {title}
          </Text>
        ) : null}
      </Column>
      <ProgressBar fraction={currentTime / duration} />
      <Row justify="space-between">
        {[currentTime, duration].map((seconds, index) => (
          <Text key={index} variant="secondary" color="secondaryText" isTabular>
            {formatPosition(seconds)}
          </Text>
        ))}
      </Row>
      <Row>
        <IconButton
          icon="play-back"
          label={t('audio.back', { seconds: SKIP_SECONDS })}
          onPress={() => skipBy(-SKIP_SECONDS)}
        />
        <Button
          label={t(playing ? 'audio.pause' : 'audio.play')}
          icon={playing ? 'pause' : 'play'}
          grows
          onPress={() => (playing ? player.pause() : startPlayback().catch(showErrorToast))}
        />
        <IconButton
          icon="play-forward"
          label={t('audio.forward', { seconds: SKIP_SECONDS })}
          onPress={() => skipBy(SKIP_SECONDS)}
        />
      </Row>
    </Card>
  );
}
