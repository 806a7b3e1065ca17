import { View } from 'react-native';
import SectionLabel from './SectionLabel';

const Section = ({ title, style, children }) => (
  <View style={style}>
    <SectionLabel>{title}</SectionLabel>
    {children}
  </View>
);

export default Section;
