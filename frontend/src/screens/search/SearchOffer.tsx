import { hitKind } from '@porchlight/common/contracts/search';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Drawing } from '../../components/Drawing';
import { Footer } from '../../components/Footer';
import { IconDisc } from '../../components/IconDisc';
import { ScrollBody } from '../../components/ScrollBody';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { offerPremium } from '../../features/paywall/offerPremium';
import { hitGlyphs } from './hitGlyphs';

export function SearchOffer(): ReactNode {
  const { t } = useWords();
  return (
    <>
      <ScrollBody>
        <Drawing glyph={Search} />
        <Text role="heading" aria-level={2} kind="heading" centred>
          {t('search.locked.title')}
        </Text>
        <Text tone="muted" centred>
          {t('search.locked.text')}
        </Text>
        <SettingsCard>
          {hitKind.options.map((kind) => (
            <SettingsRow
              key={kind}
              leading={<IconDisc glyph={hitGlyphs[kind]} />}
              label={t(`search.kinds.${kind}`)}
              detail={t(`search.locked.${kind}`)}
            />
          ))}
        </SettingsCard>
      </ScrollBody>
      <Footer>
        <Button
          glyph={Sparkles}
          label={t('search.locked.action')}
          onPress={() => void offerPremium('search')}
        />
      </Footer>
    </>
  );
}
