import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon, type IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { joinDetails } from '@/common/format/text';
import type { Tone } from '@/common/theme';

const appearanceByKind: Record<Schemas['ClassMaterialKind'], { icon: IconName; tone: Tone }> = {
  pdf: { icon: 'document-text-outline', tone: 'primary' },
  audio: { icon: 'headset-outline', tone: 'accent' },
  image: { icon: 'image-outline', tone: 'success' },
  link: { icon: 'link-outline', tone: 'info' },
};

function getHostName(url: string): string {
  return url.replace(/^https:\/\/(www\.)?|[/?#].*$/gi, '');
}

interface MaterialRowProps {
  material: Pick<Schemas['ClassMaterialSummary'], 'id' | 'kind' | 'title' | 'url'>;
  /** Follows the kind in the subtitle. */
  detail?: string;
  action?: ReactNode;
}

/** A link opens in the browser, and a file in the app. */
export function MaterialRow({
  material: { id, kind, title, url },
  detail,
  action,
}: MaterialRowProps): ReactElement {
  const { t } = useTranslation('classMaterials');
  const openUrl = useOpenUrl();
  const hostName = url && getHostName(url);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(hostName && hostName !== title ? hostName : t(`kinds.${kind}`), detail)}
      lineCount={2}
      leading={<IconTile {...appearanceByKind[kind]} />}
      trailing={url && !action ? <Icon name="open-outline" size="sm" /> : undefined}
      action={action}
      onPress={() => (url ? openUrl(url) : router.push(`/class-materials/${id}`))}
    />
  );
}

/** A link without a title, named by its site. */
export function LinkRow({ url }: { url: string }): ReactElement {
  return <MaterialRow material={{ id: url, kind: 'link', title: getHostName(url), url }} />;
}
