import { isPhotoPath, MAX_PHOTO_COUNT } from '@starwend/core';
import { useLocalSearchParams } from 'expo-router';

import { PhotoViewer } from '../../src/components/journal/viewer/PhotoViewer';
import { NotFoundState } from '../../src/components/ui/NotFoundState';
import { Screen } from '../../src/components/ui/Screen';

export default function PhotoScreen() {
  const params = useLocalSearchParams();
  const paths = String(params.paths).split(',', MAX_PHOTO_COUNT).filter(isPhotoPath);
  const index = Number(params.index);

  if (paths[index] === undefined) {
    return (
      <Screen>
        <NotFoundState title="This photo isn't here" />
      </Screen>
    );
  }

  return <PhotoViewer paths={paths} initialIndex={index} />;
}
