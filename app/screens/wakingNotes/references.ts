/** Citations stay in their original language. name is the key of the translated finding. */
export const REFERENCES = [
  {
    name: 'sleepInertia',
    citation:
      'Hilditch & McHill (2019). Sleep inertia: current insights. Nature and Science of Sleep 11.',
    doi: '10.2147/NSS.S188911',
  },
  {
    name: 'alarmTones',
    citation:
      'McFarlane, Garcia, Verhagen & Dyer (2020). Alarm tones, music and their elements. PLOS ONE 15(1).',
    doi: '10.1371/journal.pone.0215788',
  },
  {
    name: 'birdsong',
    citation:
      'Stobbe, Sundermann, Ascone & Kühn (2022). Birdsongs alleviate anxiety and paranoia in healthy participants. Scientific Reports.',
    doi: '10.1038/s41598-022-20841-0',
  },
  {
    name: 'naturalSounds',
    citation:
      'Buxton, Pearson, Allou, Fristrup & Wittemyer (2021). A synthesis of health benefits of natural sounds and their distribution in national parks. PNAS 118(14).',
    doi: '10.1073/pnas.2013097118',
  },
  {
    name: 'naps',
    citation:
      'Brooks & Lack (2006). A brief afternoon nap following nocturnal sleep restriction. Sleep 29(6).',
    doi: '10.1093/sleep/29.6.831',
  },
  {
    name: 'actigraphy',
    citation:
      'Marino et al. (2013). Measuring sleep: accuracy, sensitivity, and specificity of wrist actigraphy compared to polysomnography. Sleep 36(11).',
    doi: '10.5665/sleep.3142',
  },
] as const;
