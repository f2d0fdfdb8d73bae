export const tierOf = async user => (await user.get('/account')).body.tier;

export const billingOf = async user => (await user.get('/billing')).body;
