/** Stands in for react-native-config. A test fills in `API_URL`. */
export default {};
