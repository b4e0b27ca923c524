import type { LatLon, Place, PlaceType } from '@hoofway/core';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import House from 'lucide-react-native/icons/house';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing, touchTargets } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { TextField } from '../common/TextField';
import { usePlaceSearch } from './usePlaceSearch';

const MAX_VISIBLE_PLACE_COUNT = 5;
const MAX_QUERY_LENGTH = 100;

const PLACE_ICONS: Record<PlaceType, LucideIcon> = {
  settlement: Building,
  street: Signpost,
  stable: House,
  postalCode: Mailbox,
};

interface PlaceSearchProps {
  near: LatLon | null;
  autoFocus?: boolean;
  /** False when the screen has no map that a message could offer in place of the search. */
  hasMap?: boolean;
  onSelect: (place: Place) => void;
}

/** A search field with its results beneath. */
export function PlaceSearch({ near, autoFocus, hasMap = true, onSelect }: PlaceSearchProps) {
  const [text, setText] = useState('');
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const { state, retrySearch } = usePlaceSearch(selectedName === null ? text : '', near);
  const hasLargeText = useHasLargeText();
  const value = selectedName ?? text;

  function changeText(newText: string) {
    setSelectedName(null);
    setText(newText);
  }

  function selectPlace(place: Place) {
    Keyboard.dismiss();
    setSelectedName(place.name);
    onSelect(place);
  }

  return (
    <View style={styles.search}>
      <TextField
        label="Search for a place or postal code"
        isLabelHidden
        placeholder={hasLargeText ? 'Search' : 'Place or postal code'}
        icon={Search}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeText}
        trailing={
          value !== '' && (
            <IconButton
              label="Clear search"
              icon={X}
              variant="text"
              onPress={() => changeText('')}
            />
          )
        }
      />
      {state.status === 'loading' && (
        <View accessible role="progressbar" aria-label="Searching">
          <Skeleton height={touchTargets.saddle} />
        </View>
      )}
      {state.status === 'failed' && (
        <Banner
          icon={CloudOff}
          message={`Search needs a connection, and Hoofway can't be reached.${hasMap ? ' You can still tap the map.' : ''}`}
          action={{ label: 'Search again', onPress: retrySearch }}
        />
      )}
      {state.status === 'loaded' && state.places.length === 0 && (
        <Banner
          message={`Nothing found in the area that Hoofway covers. Try a nearby village${hasMap ? ', or tap the map' : ''}.`}
        />
      )}
      {state.status === 'loaded' && state.places.length > 0 && (
        <RowGroup>
          {state.places.slice(0, MAX_VISIBLE_PLACE_COUNT).map((place, index) => (
            <Row
              key={index}
              title={place.name}
              subtitle={place.description}
              icon={PLACE_ICONS[place.placeType]}
              onPress={() => selectPlace(place)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ search: { gap: spacing.sm } });
