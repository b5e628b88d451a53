import { buildAlternation } from './patterns';

const CHINESE_SURNAME_CHARACTERS = [
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何高林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘于蒋蔡余杜叶程苏魏吕丁任',
  '沈姚卢姜崔钟谭陆汪范金石廖贾夏韦付傅方白邹孟熊秦邱江尹薛闫阎段雷侯龙史陶黎贺顾毛郝龚邵万钱严覃武戴',
  '莫孔向汤常温康施文牛樊葛邢安齐易乔伍庞颜倪庄聂章鲁岳翟殷詹申欧耿关兰焦俞左柳甘祝包宁尚符舒阮柯纪梅',
  '童凌毕单季裴霍涂成苗谷盛曲翁冉骆蓝路游辛靳管柴蒙鲍华喻祁蒲房滕屈饶解牟艾尤阳时穆农司卓古吉缪简车项',
  '连芦麦褚娄窦戚岑景党宫费卜冷晏席卫米柏宗瞿桂全佟应臧闵苟邬边卞姬师和仇栾隋商刁沙荣巫寇桑郎甄丛仲虞',
  '敖巩明佘池查麻苑迟邝官封谈匡鞠惠荆乐冀郁胥南班储原栗燕楚鄢劳谌奚皮洪萧赖楼',
  '張劉陳楊黃趙吳孫馬羅鄭謝許韓馮鄧蕭蔣葉蘇呂盧鍾譚陸賈韋鄒龍賀顧龔萬錢嚴湯溫顏莊賴簡連藍紀歐',
].join('');

export const CHINESE_SURNAME = `(?:${buildAlternation(
  '欧阳 歐陽 司马 司徒 上官 诸葛 东方 皇甫 慕容 夏侯 令狐 端木',
)}|[${CHINESE_SURNAME_CHARACTERS}])`;

const KOREAN_SURNAME_CHARACTERS = [
  '김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하곽성차주우구민진나지엄채원천방공현',
  '함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예경봉사부가복태목형피두감음빈동온호',
].join('');

export const KOREAN_SURNAME = `(?:남궁|황보|제갈|선우|독고|사공|서문|[${KOREAN_SURNAME_CHARACTERS}])`;

/** Japan has too many surnames to list, but most end in one of these characters. */
const JAPANESE_SURNAME_ENDINGS = [
  '田藤木橋辺邊邉本村林井川山野島嶋崎﨑沢澤谷口水池部原岡下内上中森浦瀬尾西保江戸石松宮久塚倉永見地',
  '子元屋賀坂葉場波間浜濱平崎城東堂根田岸越畑関沼澄月住条條海家垣門津羽泉代居合馬',
].join('');

export const HAN_CHARACTER = '[々ヶ\\u3400-\\u9fff\\uf900-\\ufaff]';
export const JAPANESE_SURNAME = `(?:${HAN_CHARACTER}{1,2}[${JAPANESE_SURNAME_ENDINGS}]|[林森原関堀辻東南西岡谷菅星岸泉柳])`;
