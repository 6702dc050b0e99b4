export const funds = {
  account: 'Account',
  chooseAccount: 'Choose an account',
};
