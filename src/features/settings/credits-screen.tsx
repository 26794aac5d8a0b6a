import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { TRANSLATIONS } from '@/domain/quran/translations';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

function Credit({ title, terms, site }: Readonly<{ title: string; terms: string; site?: string }>): ReactNode {
  if (!site) return <Row title={title} subtitle={terms} />;
  return (
    <Row
      role="link"
      title={title}
      subtitle={`${terms}\n${site}`}
      trailing={<Icon icon={ExternalLink} tone="muted" size={18} />}
      onPress={() => void Linking.openURL(`https://${site}`)}
    />
  );
}

export function CreditsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Credits`}>
      <Text>{t`This app is free, with no account, advertising or tracking. Its code is under the MIT licence.`}</Text>
      <Section title={t`Quran`}>
        <Credit
          title={t`King Fahd Glorious Quran Printing Complex`}
          terms={t`The Hafs text, the lines of the 1421H print, and the font, which may not be sold or changed.`}
          site="qurancomplex.gov.sa"
        />
        <Credit
          title="Tanzil"
          terms={t`Translations, for non-commercial use, the transliteration, and the plain text that search reads.`}
          site="tanzil.net"
        />
        <Credit title="QuranEnc" terms={t`The Indonesian and Chinese translations.`} site="quranenc.com" />
        <Credit
          title="react-quran, quran-meta, @ghoran/text, quran-json"
          terms={t`The packages that carry these texts. MIT, and CC BY-SA 4.0 for the last.`}
        />
      </Section>
      <Section title={t`Translations`}>
        {Object.values(TRANSLATIONS).map(({ languageName, title, source }) => (
          <Credit key={title} title={title} terms={`${languageName} · ${source}`} />
        ))}
      </Section>
      <Section title={t`Recitation`}>
        <Credit
          title="EveryAyah"
          terms={t`The recordings. Their rights belong to the reciters.`}
          site="everyayah.com"
        />
        <Credit
          title="quran-align, Collin Fair"
          terms={t`The times at which the Rabbanas are cut. CC BY 4.0.`}
          site="github.com/cpfair/quran-align"
        />
      </Section>
      <Section title={t`Prayer`}>
        <Credit title="GeoNames" terms={t`The list of cities. CC BY 4.0.`} site="geonames.org" />
        <Credit
          title="Adhan, Astronomy Engine, World Magnetic Model (NOAA)"
          terms={t`Prayer times, the sun’s position and magnetic declination.`}
        />
      </Section>
      <Section
        title={t`Type and icons`}
        footer={t`The interface’s translations, and the English and transliteration of the devotions, are model-written. No scholar has reviewed them.`}
      >
        <Credit title="Amiri, Noto Nastaliq Urdu" terms="SIL Open Font License 1.1" />
        <Credit title="Lucide" terms="ISC" />
      </Section>
    </Screen>
  );
}
