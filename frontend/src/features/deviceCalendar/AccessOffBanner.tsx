import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../contexts/device';
import { useWords } from '../../contexts/words';

interface Props {
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function AccessOffBanner({ text, style }: Props): ReactNode {
  const { t } = useWords();
  const { calendar } = useDevice();
  return (
    <Banner
      glyph={CalendarOff}
      title={t('calendar.access.off')}
      text={text}
      onPress={() => calendar?.openSettings()}
      style={style}
    />
  );
}
