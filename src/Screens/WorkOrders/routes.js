import WorkOrderCloseScreen from './WorkOrderCloseScreen';
import WorkOrderDetailScreen from './WorkOrderDetailScreen';
import WorkOrderEditScreen from './WorkOrderEditScreen';

export const workOrderRoutes = [
  { name: 'WorkOrderDetail', component: WorkOrderDetailScreen },
  { name: 'WorkOrderEdit', component: WorkOrderEditScreen },
  { name: 'WorkOrderClose', component: WorkOrderCloseScreen },
];
