interface PersonNames {
  /** The honorific that some records carry before the name. */
  prefix: string | null;
  adultNames: string[];
  childNames: string[];
  /** Second names that go with the person's sex rather than with the household. */
  secondNames: string[];
}

export interface NamingTradition {
  male: PersonNames;
  female: PersonNames;
  familyNames: string[];
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const MUSLIM_NAMES: NamingTradition = {
  male: {
    prefix: 'মোঃ',
    adultNames: splitWords(`
      জলিল করিম রফিক শফিক হাবিব জামাল কামাল মজিদ সোহরাব আনোয়ার দেলোয়ার মোস্তফা হারুন বাবুল
      মনির ফারুক সেলিম জাহাঙ্গীর আলমগীর ইদ্রিস খলিল মতিন নাসির বেলাল সোহেল রুবেল মাসুদ ইউসুফ`),
    childNames: splitWords(`
      তানভীর সিয়াম রিফাত আরাফাত ফাহিম নাঈম সাকিব জুনায়েদ আরিয়ান মাহিন তামিম রাফি ইমন সাব্বির`),
    secondNames: splitWords('মিয়া হোসেন আলী উদ্দিন আহমেদ রহমান হাসান'),
  },
  female: {
    prefix: 'মোছাঃ',
    adultNames: splitWords(`
      রহিমা ফাতেমা আমেনা রোকেয়া জাহানারা মরিয়ম হালিমা শাহানাজ মমতাজ আনোয়ারা রাবেয়া খাদিজা
      নাজমা শিরিন ফরিদা রাশেদা সুফিয়া মাজেদা তাসলিমা শারমিন রুমা আসমা বিলকিস কুলসুম রেহানা লাইলী`),
    childNames: splitWords(`
      সুমাইয়া মিম জান্নাত তাসনিম লামিয়া নুসরাত সাদিয়া আয়েশা মাইশা হাবিবা রাইসা তানহা আফিয়া মারিয়া`),
    secondNames: splitWords('খাতুন আক্তার সুলতানা পারভীন ইয়াসমিন খানম'),
  },
  familyNames: splitWords('মোল্লা শেখ মণ্ডল সরকার প্রামাণিক তালুকদার আকন্দ খান'),
};

export const HINDU_NAMES: NamingTradition = {
  male: {
    prefix: null,
    adultNames: splitWords('গোপাল নিতাই সুবল রতন অমল বিমল পরেশ নারায়ণ সুকুমার দিলীপ প্রদীপ উত্তম'),
    childNames: splitWords('অর্ণব জয় শুভ দীপ্ত অয়ন সৌরভ প্রান্ত অনিক'),
    secondNames: splitWords('চন্দ্র কুমার'),
  },
  female: {
    prefix: null,
    adultNames: splitWords('লক্ষ্মী শেফালী অঞ্জলি গীতা সন্ধ্যা মালতী কল্পনা আরতি সবিতা শিখা বাসন্তী'),
    childNames: splitWords('পূজা অর্পিতা প্রিয়া তিথি শ্রাবণী মৌমিতা বৃষ্টি অনন্যা'),
    secondNames: splitWords('রাণী'),
  },
  familyNames: splitWords('দাস রায় পাল ঘোষ সাহা বর্মণ শীল সূত্রধর দেবনাথ'),
};
