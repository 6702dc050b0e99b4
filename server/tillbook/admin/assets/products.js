// Marks edited fields and guards them against leaving. The form also saves without this script.

const ROW_STEPS_BY_KEY = { ArrowDown: 1, ArrowUp: -1 };

function watchEdits(form) {
  const inputs = [...form.querySelectorAll('.cell-input')];
  const editCount = document.getElementById('edit-count');
  const isEdited = input => input.value !== form.elements[`original.${input.name}`].value;
  let isLeavingOnPurpose = false;

  function showEdits() {
    for (const input of inputs) input.classList.toggle('is-edited', isEdited(input));
    const count = inputs.filter(isEdited).length;
    editCount.textContent = count;
    editCount.hidden = false;
    document.getElementById('save-bar').hidden = count === 0;
  }
  function allowLeaving() {
    isLeavingOnPurpose = true;
  }

  form.addEventListener('input', ({ target }) => {
    isLeavingOnPurpose = false;
    // The error described the text that was submitted.
    document.getElementById(target.getAttribute('aria-describedby'))?.remove();
    target.removeAttribute('aria-describedby');
    target.removeAttribute('aria-invalid');
    showEdits();
  });
  form.addEventListener('submit', allowLeaving);
  document.getElementById('discard').addEventListener('click', allowLeaving);
  addEventListener('beforeunload', event => {
    if (!isLeavingOnPurpose && inputs.some(isEdited)) event.preventDefault();
  });
  showEdits();
}

/** Moves up and down a column, as in a spreadsheet. */
function moveBetweenRows(event) {
  const step = ROW_STEPS_BY_KEY[event.key];
  const cell = event.target.closest('td');
  // An input method editor uses the arrow keys to choose a candidate.
  if (!step || !cell || event.isComposing) return;
  const row = cell.closest('table').rows[cell.parentElement.rowIndex + step];
  const input = row?.cells[cell.cellIndex].querySelector('.cell-input');
  if (!input) return;
  event.preventDefault();
  input.focus();
  input.select();
}

/** Keeps a reload from announcing the same save again. */
function removeSavedParameter() {
  const url = new URL(location.href);
  url.searchParams.delete('saved');
  history.replaceState(null, '', url);
}

const productForm = document.getElementById('product-form');
if (productForm) {
  watchEdits(productForm);
  productForm.addEventListener('keydown', moveBetweenRows);
  productForm.querySelector('[aria-invalid]')?.focus();
}
removeSavedParameter();
