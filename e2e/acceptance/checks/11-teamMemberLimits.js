import {bodyOf} from '../../../server/testing/client.js';

export const teamMemberLimits = {
  number: 11,
  name: 'Team member limits: sees the jobs, and edits neither branding nor rates',
  run: async ({signUp, open}) => {
    const [owner, member] = await Promise.all([signUp(), signUp(null)]);
    const customerId = await owner.add('customer', {name: 'Ann Example'});
    await owner.add('job', {customerId, title: 'Porch floor'});
    await owner.add('labourRate', {
      name: 'Floor tiling',
      basis: 'per_m2',
      price: 45,
    });
    const {code} = await bodyOf(
      owner.post('/members/invite', {email: member.email}),
    );

    // The owner has these controls, so their absence below is the member's limit.
    const editing = [/^Branding/, /^Business details/, /^Materials & Rates/];
    const owners = await open({account: owner});
    await owners.goToTab('Settings');
    for (const name of editing) {
      await owners.offers(name);
    }
    await owners.tap(/^Materials & Rates/);
    await owners.tap(/^Labour rates/);
    await owners.offers('Add rate');
    await owners.offers(/^Floor tiling/);

    const phone = await open({account: member});
    await phone.tap('I have an invite');
    await phone.fill('Invite code', code);
    await phone.tap('Join');
    await phone.tap('Materials');
    await phone.tap(/^Labour rates/);
    await phone.see('Floor tiling');
    await phone.lacks('Add rate');
    await phone.lacks(/^Floor tiling/);

    await phone.goToTab('Settings');
    await phone.see('Team member');
    for (const name of editing) {
      await phone.lacks(name);
    }
    await phone.goToTab('Jobs');
    await phone.tap(/^Porch floor/);
    await phone.offers('Job options');
  },
};
