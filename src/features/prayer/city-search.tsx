import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { searchCities } from '@/domain/prayer/cities';
import type { Place } from '@/domain/prayer/place';
import { useCached } from '@/services/lazy-cache';
import { cityList } from '@/services/prayer/cities';
import { coordinatesText, placeName } from '@/services/prayer/names';
import { InTurn } from '@/ui/in-turn';
import { Loading } from '@/ui/loading';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { savePlace } from './save-place';

export function CitySearch(): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const isAsked = query.trim() !== '';
  const list = useCached(cityList, isAsked ? 'cities' : undefined);
  const found = list ? searchCities(list, query) : [];

  function choose(city: Place | undefined): void {
    if (!city || !savePlace(city)) return;
    setQuery('');
    Keyboard.dismiss();
  }
  return (
    <Section title={t`Choose a city`}>
      <View key="field" style={{ padding: space.lg, gap: space.md }}>
        <SearchField
          label={t`Search for a city`}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => choose(found[0])}
        />
        {isAsked && !list && <Loading />}
        {list && found.length === 0 && (
          <Text aria-live="polite" tone="muted">
            {t`No city by that name. Try its English name or a larger town nearby, or type your coordinates below.`}
          </Text>
        )}
      </View>
      {found.map((city, index) => (
        <InTurn key={index} share={1 / 5}>
          <Row
            title={placeName(city)}
            subtitle={`${list?.countries[city.country]} · ${coordinatesText(city)}`}
            onPress={() => choose(city)}
          />
        </InTurn>
      ))}
    </Section>
  );
}
