import { writeAssetMaps } from './assetMaps';
import { writeFonts } from './fonts';
import { writeAppIcons, writeHandwriting } from './pictures';

writeHandwriting();
writeAppIcons();
writeAssetMaps();
void writeFonts();
