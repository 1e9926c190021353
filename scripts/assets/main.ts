import { writeAssetMaps } from './assetMaps';
import { writeFonts } from './fonts';
import { writeAppIcons, writeHandwriting } from './letterImages';
import { writeWordPictures } from './wordPictures';

void writeFonts().then(() => {
  writeHandwriting();
  writeAppIcons();
  writeWordPictures();
  writeAssetMaps();
});
