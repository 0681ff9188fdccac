import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { lightColors } from '@/common/theme';

interface SchoolLogoProps {
  url: string | null | undefined;
  size: number;
  /** Shown when there is no logo, or it cannot be loaded. */
  fallback?: ReactElement;
}

/** Logos are drawn for paper, so the tile is white in both themes. The school's name always stands beside it. */
export function SchoolLogo({ url, size, fallback }: SchoolLogoProps): ReactElement | undefined {
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) return fallback;
  const tileStyle = {
    width: size,
    height: size,
    padding: size / 10,
    borderRadius: size / 4,
    backgroundColor: lightColors.card,
  };
  return (
    <View aria-hidden style={tileStyle}>
      <Image
        source={{ uri: url }}
        resizeMode="contain"
        style={{ flex: 1 }}
        onError={() => setFailedUrl(url)}
      />
    </View>
  );
}

/** The active unit's logo, for a screen header. */
export function UnitLogo(): ReactElement {
  return <SchoolLogo url={useApiQuery('/branding', {}).data?.logoUrl} size={36} />;
}
