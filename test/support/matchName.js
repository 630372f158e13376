/** Matches an accessible name, alone or followed by a comma and a value. */
function matchName(name) {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`)
    : name;
}

module.exports = { matchName };
