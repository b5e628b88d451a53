/** Fictional, model-labelled layouts in the syntax of layOutCard. An omitted field is empty. */
export const JAPANESE_CARDS = [
  {
    description: 'furigana, a department and a postal code',
    layout: `
      [30] 株式会社東和精機
      [20 50,160] 営業本部 海外営業部
      課長
      [14] やまだ たろう
      [48] 山田 太郎
      〒144-0052 東京都大田区蒲田5-13-14
      ＴＥＬ：０３－５７１１－２３４５（代） ＦＡＸ：０３－５７１１－２３４６
      携帯：090-1234-5678
      E-mail: t.yamada@towa-seiki.co.jp`,
    expected: {
      name: '山田 太郎',
      title: '課長',
      company: '株式会社東和精機',
      phones: ['090-1234-5678', '03-5711-2345'],
      emails: ['t.yamada@towa-seiki.co.jp'],
    },
  },
  {
    description: 'vertical text',
    layout: `
      [30 480,60 vertical] 有限会社丸岡製作所
      [22 380,120 vertical] 代表取締役
      [56 290,200 vertical] 服部
      [56 290,360 vertical] 健一
      [18 140,300 vertical] 大阪府東大阪市長田中二丁目
      [18 110,300 vertical] 電話 〇六ー六七四五ー一二三四
      [18 80,300 vertical] FAX 06-6745-1235`,
    expected: {
      name: '服部 健一',
      title: '代表取締役',
      company: '有限会社丸岡製作所',
      phones: ['06-6745-1234'],
    },
  },
  {
    description: 'a romanized name and a separate legal form',
    layout: `
      [20 50,52] 株式会社
      [36 140,40] ミナトテック
      [18 50,90] Minato Tech Co., Ltd.
      ものづくりで未来を拓く
      [20 50,220] 技術部 主任
      [46] 佐々木 さくら
      [18] Sakura Sasaki
      [20 560,400] TEL 045(321)7788
      FAX 045(321)7789
      URL https://www.minato-tech.jp/`,
    expected: {
      name: 'Sakura Sasaki',
      localName: '佐々木 さくら',
      title: '技術部 主任',
      company: 'Minato Tech Co., Ltd.',
      localCompany: '株式会社 ミナトテック',
      phones: ['045(321)7788'],
      website: 'https://www.minato-tech.jp/',
    },
  },
  {
    description: 'a family company and a title before the name',
    layout: `
      [30] 中村工業株式会社 名古屋支店
      [40] 営業部長 中 村 浩 二
      ISO 9001:2015 認証取得
      TEL・FAX 052-961-3344`,
    expected: {
      name: '中村浩二',
      title: '営業部長',
      company: '中村工業株式会社',
      phones: ['052-961-3344'],
    },
  },
  {
    description: 'a department and no title',
    layout: `
      [30] 北陸センサ(株)
      [34 50,200] 海外事業部 五十嵐 由美
      Tel.076-240-1122 Fax.076-240-1123`,
    expected: { name: '五十嵐 由美', company: '北陸センサ(株)', phones: ['076-240-1122'] },
  },
  {
    description: 'a Latin brand and two offices',
    layout: `
      [30] NEXA 株式会社
      [20 50,170] 第二営業部 部長代理
      [46] 長谷川 翔
      HASEGAWA Sho
      [20 50,380] 本社 〒460-0008 名古屋市中区栄3-15-33 TEL 052-262-1100
      工場 〒485-0012 小牧市小牧原1-20 FAX 0568-72-1101`,
    expected: {
      name: 'HASEGAWA Sho',
      localName: '長谷川 翔',
      title: '第二営業部 部長代理',
      company: 'NEXA 株式会社',
      phones: ['052-262-1100'],
    },
  },
];
