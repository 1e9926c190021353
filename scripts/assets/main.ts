import { writeAssetMaps } from './assetMaps';
import { writeFonts } from './fonts';
import { writeIcons } from './icons';
import { writeAppIcons, writeHandwriting } from './letterImages';
import { writeWordPictures } from './wordPictures';

void Promise.all([writeFonts(), writeIcons()]).then(() => {
  writeHandwriting();
  writeAppIcons();
  writeWordPictures();
  writeAssetMaps();
});
