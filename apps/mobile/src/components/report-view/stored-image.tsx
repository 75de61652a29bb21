import { endpoints, urlOf } from '@roundbook/contract';
import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVER_ADDRESS } from '@/api/server-address';
import { Icon } from '@/components/kit';
import { useSession } from '@/stores/session';
import { colors } from '@/theme';

const FILL = { width: '100%', height: '100%' } as const;

interface StoredImageProps {
  id: string;
  label: string;
  fit: ImageContentFit;
}

/** A photo or signature from the server, filling its parent. */
export function StoredImage({ id, label, fit }: StoredImageProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const token = useSession((state) => state.session?.token);
  const [failedId, setFailedId] = useState<string | null>(null);
  // In the browser, expo-image fetches again whenever it is handed a new source object.
  const source = useMemo(
    () => ({
      uri: SERVER_ADDRESS + urlOf(endpoints.getFile, { params: { id } }),
      headers: { authorization: `Bearer ${token}` },
    }),
    [id, token],
  );

  if (failedId === id) {
    return (
      <View role="img" aria-label={t('report.imageFailed')} className="flex-1 items-center justify-center">
        <Icon name="broken-image" size={24} color={colors.ink.subtle} />
      </View>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      style={FILL}
      onError={() => setFailedId(id)}
    />
  );
}
