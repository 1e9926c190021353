export { StatisticsScreen as default } from '../src/components/statistics/StatisticsScreen';
