import { writeAssetMaps } from './assetMaps';
import { writeFonts } from './fonts';
import { writeAppIcons, writeHandwriting } from './letterImages';

void writeFonts().then(() => {
  writeHandwriting();
  writeAppIcons();
  writeAssetMaps();
});
