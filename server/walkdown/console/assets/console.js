import { initAccountChoosers } from './scripts/accountChooser';
import { initDialogs } from './scripts/dialogs';
import { initFilterForms } from './scripts/filterForms';
import { initForms } from './scripts/forms';
import { initPhotoViewer } from './scripts/photoViewer';
import { initToasts } from './scripts/toasts';

initAccountChoosers();
initDialogs();
initFilterForms();
initForms();
initPhotoViewer();
initToasts();
