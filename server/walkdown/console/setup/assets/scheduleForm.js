const RECURRENCE_FIELD_NAMES = ['frequency', 'weekdays', 'start_date'];

const form = document.getElementById('schedule-form');
const dueDates = document.getElementById('due-dates');
const accountSetsError = document.getElementById('account-sets-error');

const buildRecurrenceQuery = () =>
  new URLSearchParams(
    [...new FormData(form)].filter(([name]) =>
      RECURRENCE_FIELD_NAMES.includes(name),
    ),
  ).toString();

const fetchDueDatesHtml = async query => {
  const response = await fetch(`${dueDates.dataset.url}?${query}`, {
    redirect: 'error',
  });
  return response.ok ? response.text() : null;
};

const refreshDueDates = async () => {
  const query = buildRecurrenceQuery();
  const html = await fetchDueDatesHtml(query).catch(() => null);
  // Responses can arrive out of order.
  if (query === buildRecurrenceQuery()) {
    dueDates.innerHTML =
      html ?? '<p class="muted">The dates couldn’t be loaded.</p>';
  }
};

const addAccounts = async url => {
  const { accounts = [], message } = await fetch(url)
    .then(response => response.json())
    .catch(() => ({
      message: 'The accounts couldn’t be loaded. Check your connection.',
    }));
  accountSetsError.textContent = message ?? '';
  accountSetsError.hidden = !message;

  const chooser = form.elements.account_ids.tomselect;
  chooser.addOptions(accounts);
  chooser.addItems(accounts.map(account => account.id));
};

form.addEventListener('change', ({ target }) => {
  if (RECURRENCE_FIELD_NAMES.includes(target.name)) {
    refreshDueDates();
  }
});
form.querySelectorAll('[data-accounts-url]').forEach(button => {
  button.addEventListener('click', () =>
    addAccounts(button.dataset.accountsUrl),
  );
});
document
  .getElementById('remove-accounts')
  .addEventListener('click', () => form.elements.account_ids.tomselect.clear());
refreshDueDates();
