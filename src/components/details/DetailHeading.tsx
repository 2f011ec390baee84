import { View } from 'react-native';

import type { Movie, Series } from '~/db/catalog/items';
import { joinCaption } from '~/utils/text';

import { AppText } from '../common/AppText';
import { Poster } from '../common/Poster';

export function DetailHeading({ item }: { item: Movie | Series }) {
  return (
    <View className="flex-row items-end gap-4">
      <View className="w-[104px]">
        <Poster title={item.title} posterUrl={item.posterUrl} />
      </View>
      <View className="flex-1 gap-1">
        <AppText role="heading" variant="title">
          {item.title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {joinCaption([item.categoryName, item.year, item.label])}
        </AppText>
      </View>
    </View>
  );
}
