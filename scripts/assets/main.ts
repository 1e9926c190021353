import { writeAssetMaps } from './assetMaps';
import { writeFonts } from './fonts';
import { writeAppIcons, writeHandwriting } from './letterImages';

writeHandwriting();
writeAppIcons();
writeAssetMaps();
void writeFonts();
