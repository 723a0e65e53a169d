import { expect, it } from 'vitest';

import { getInitials } from './initials';

it.each([
  ['Rahima Khatun', 'RK'],
  ['Md. Abdul Jalil Mia', 'AM'],
  ['Mst.Rina', 'R'],
  ['Mohammad', 'M'],
  ['মোছাঃ রহিমা খাতুন', 'র'],
  ['মোঃজলিল মিয়া', 'জ'],
  ['শ্রী প্রিয়া দাস', 'প্রি'],
  ['স্মৃতি রাণী', 'স্মৃ'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
