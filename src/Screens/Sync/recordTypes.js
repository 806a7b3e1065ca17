export const RECORD_TYPES = {
  inspection: {
    label: 'Inspection',
    icon: 'clipboard-outline',
    discardMessage:
      'This inspection, its answers and its photos are deleted from this phone and never reach the site.',
    openRecord: (navigation, inspectionId) =>
      navigation.navigate('InspectionResult', { inspectionId }),
  },
  workOrder: {
    label: 'Work order',
    icon: 'build-outline',
    discardMessage:
      "Your unsent changes, comments and photos are deleted. If the site doesn't have this work order yet, it is deleted too.",
    openRecord: (navigation, workOrderId) =>
      navigation.navigate('WorkOrderDetail', { workOrderId }),
  },
};
