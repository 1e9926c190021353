export { TabNavigator as default } from '../../src/components/common/TabNavigator';
