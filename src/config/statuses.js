// How each status of a job, a quote or an invoice is worded and coloured.
export const statusLooks = {
  enquiry: {label: 'Enquiry', tone: 'neutral'},
  quoted: {label: 'Quoted', tone: 'info'},
  accepted: {label: 'Accepted', tone: 'success'},
  in_progress: {label: 'In progress', tone: 'warning'},
  complete: {label: 'Complete', tone: 'success'},
  invoiced: {label: 'Invoiced', tone: 'info'},
  paid: {label: 'Paid', tone: 'success'},
  lost: {label: 'Lost', tone: 'error'},
  draft: {label: 'Draft', tone: 'neutral'},
  sent: {label: 'Sent', tone: 'info'},
  declined: {label: 'Declined', tone: 'error'},
  expired: {label: 'Expired', tone: 'warning'},
  part_paid: {label: 'Part paid', tone: 'warning'},
  overdue: {label: 'Overdue', tone: 'error'},
  replaced: {label: 'Replaced', tone: 'neutral'},
  credited: {label: 'Credited', tone: 'neutral'},
};
