/** For parts that are drawn by the dozen, such as a list's rows. See the web twin for why. */
export { Text as LeanText, View as LeanView } from 'react-native';
