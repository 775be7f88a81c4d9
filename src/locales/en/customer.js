// Advice as a report gives it. The keys under battery, starting, charging and cautions are those of rules/advice.js.
export default {
  battery: {
    good: 'The battery passed, and can stay in service.',
    ageing:
      'It is ageing, so plan to replace it before very hot or cold weather.',
    topUp: 'Its charge is a little low, so have it topped up.',
    tooFlat:
      'The battery is too flat to judge, so its health figure is provisional.',
    chargeRetest: 'Have it charged and tested again, and ask what ran it down.',
    shortedCell:
      'A cell may have failed: if it reads this low after charging, have it replaced.',
    notHoldingCharge:
      'It is not holding charge on the charger, so a cell may have failed. Have it replaced if a retest reads the same.',
    weak: 'The battery has lost too much of its strength, and may fail when you need it.',
    confirmAndReplace: 'Have it replaced.',
    retestAndReplace:
      'It had just been charged, so have it tested again at rest, and replaced if it still fails.',
    badCell:
      'The battery’s voltage points to a failed cell, which charging will not mend.',
    healthMisleads: 'Its health figure is provisional.',
    doNotCharge:
      'Have it replaced, and never charge it if it is hot, swollen or frozen.',
  },
  watch: {
    falling: 'It is weakening fast.',
    weak: 'It is much weaker than the others.',
    below: 'It may not be charging fully.',
    above: 'It runs well above the others.',
    plan: 'Have it tested again within a month, and plan to replace it.',
    check: 'Have it and its connections checked within a month.',
  },
  starting: {
    ok: 'The voltage held up as the engine started.',
    fixBatteryFirst:
      'The engine may be slow to start. The battery is the likely cause, so have this tested again once that is put right.',
    checkStarter:
      'The engine may be slow to start, though the battery is good. Have the starter and its cables checked.',
    not_tested: 'This was not part of the test.',
  },
  charging: {
    ok: 'The voltage was in range during this test.',
    overcharging:
      'The battery is being overcharged, which will ruin it. Have this repaired soon, and before a new battery is fitted.',
    notCharging:
      'The battery is not being charged, and will run flat. Have the charging system repaired soon.',
    outOfRange:
      'This can shorten a battery’s life, though some vehicles vary it by design. Have the charging system checked.',
    outOfRange_standby:
      'This can shorten a battery’s life. Have the charger checked.',
    not_tested: 'This was not part of the test.',
  },
  cautions: {
    voltageSetting:
      'This reading does not fit the battery, so it can’t be relied on. Ask us to check the tester’s 6/12 V setting and test it again.',
    surfaceCharge:
      'It had just been charged, so its voltage reads high. A test after it has rested would show its true charge.',
    testerClock:
      'This report is dated when the test was saved. The readings are not affected.',
  },
  nextTest: 'Have it tested again by {{date}}.',
  notTheBattery: 'The fault is outside the battery, and needs attention.',
  notJudged: 'This can’t be judged until the test is repeated.',
  weakestInString: 'A string is only as strong as its weakest battery.',
  test_one: 'Have it tested.',
  test_other: 'Have them tested.',
};
