import AccountPickerScreen from './AccountPickerScreen';
import InspectionFormScreen from './InspectionFormScreen';
import InspectionResultScreen from './InspectionResultScreen';
import TemplatePickerScreen from './TemplatePickerScreen';

export const inspectionRoutes = [
  { name: 'TemplatePicker', component: TemplatePickerScreen },
  { name: 'AccountPicker', component: AccountPickerScreen },
  { name: 'InspectionForm', component: InspectionFormScreen },
  { name: 'InspectionResult', component: InspectionResultScreen },
];
