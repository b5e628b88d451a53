/** Fictional, model-labelled layouts in the syntax of layOutCard. An omitted field is empty. */
export const CHINESE_CARDS = [
  {
    description: 'a spaced-out name and a phone beside a fax',
    layout: `
      [32] 深圳市华鑫精密机械有限公司
      [48] 张 伟
      销售经理
      地址：深圳市宝安区福永街道128号 邮编：518103
      电 话：0755-2345 6781 传 真：0755-2345 6782
      手机：138 2345 6789（微信同号）
      QQ：2837461950
      邮箱：2837461950@qq.com`,
    expected: {
      name: '张伟',
      title: '销售经理',
      company: '深圳市华鑫精密机械有限公司',
      phones: ['138 2345 6789', '0755-2345 6781'],
      emails: ['2837461950@qq.com'],
      wechatId: '13823456789',
    },
  },
  {
    description: 'two scripts on each line and a logo',
    layout: `
      [60] RUIDA
      [28] 宁波瑞达传动有限公司
      NINGBO RUIDA TRANSMISSION CO.,LTD.
      [40 50,260] 李晓梅 Amy Li
      外贸经理 Export Manager
      Mob/WeChat: +86 139 5820 1147
      Http://www.nbruida.com E-mail:amy@nbruida.com`,
    expected: {
      name: 'Amy Li',
      localName: '李晓梅',
      title: 'Export Manager',
      company: 'NINGBO RUIDA TRANSMISSION CO.,LTD.',
      localCompany: '宁波瑞达传动有限公司',
      phones: ['+86 139 5820 1147'],
      emails: ['amy@nbruida.com'],
      website: 'http://www.nbruida.com',
      wechatId: '+8613958201147',
    },
  },
  {
    description: 'a name, a title and a phone on one line',
    layout: `
      [36] 永康市金盾五金厂
      诚信为本 质量第一
      [34] 陈国强 厂长 13705891234
      主营：铰链、滑轨、拉手
      微信号：cgq_1975
      账号：6222 0212 0800 1234 567`,
    expected: {
      name: '陈国强',
      title: '厂长',
      company: '永康市金盾五金厂',
      phones: ['13705891234'],
      wechatId: 'cgq_1975',
    },
  },
  {
    description: 'one box for each character and label',
    layout: `
      [50] 高科
      [26] 苏州高科光电有限公司
      [48 60,220] 欧
      [48 140,221] 阳
      [48 220,219] 雪
      [20 300,245] 华东区销售总监
      [20 60,400] 传真
      [20 160,399] 0512-66881235
      [20 60,430] 电话
      [20 160,431] 0512-66881234 转 806
      [20 60,460] 微信
      [20 160,460] snow-ouyang`,
    expected: {
      name: '欧阳雪',
      title: '华东区销售总监',
      company: '苏州高科光电有限公司',
      phones: ['0512-66881234 ext. 806'],
      wechatId: 'snow-ouyang',
    },
  },
  {
    description: 'traditional characters and a tax number',
    layout: `
      [30] 鴻泰精密工業股份有限公司
      業務部
      [40] 副理 黃 志 豪
      電話：(04)2359-1234 分機 215
      傳真：(04)2359-5678
      統一編號：28471956
      hongtai.com.tw`,
    expected: {
      name: '黃志豪',
      title: '副理',
      company: '鴻泰精密工業股份有限公司',
      phones: ['(04)2359-1234 ext. 215'],
      website: 'hongtai.com.tw',
    },
  },
  {
    description: 'a wrapped company and recognition errors',
    layout: `
      [28] DONGGUAN LIANFENG
      [28] ELECTRONICS CO., LTD.
      [44 50,220] Cindy
      Sales Representative
      Te1: +86-769-8123 45O7
      FAX: +86-769-8123 4508
      cindy @ lianfeng. com
      WeChat ID: cindy_lf88`,
    expected: {
      name: 'Cindy',
      title: 'Sales Representative',
      company: 'DONGGUAN LIANFENG ELECTRONICS CO., LTD.',
      phones: ['+86-769-8123 4507'],
      emails: ['cindy@lianfeng.com'],
      wechatId: 'cindy_lf88',
    },
  },
  {
    description: 'no person',
    layout: `
      [36] 博远（上海）自动化有限公司
      [28] 智造未来
      服务热线：400-820-1234
      扫码关注微信
      www.boyuan-auto.cn`,
    expected: {
      company: '博远(上海)自动化有限公司',
      phones: ['400-820-1234'],
      website: 'www.boyuan-auto.cn',
    },
  },
  {
    description: 'a letter-spaced title and two numbers under one label',
    layout: `
      [30] 山东鲁工集团
      [36] 王 磊 销 售 经 理
      手机：13905311234 18605315678
      电话/传真：0531-88661234`,
    expected: {
      name: '王磊',
      title: '销售经理',
      company: '山东鲁工集团',
      phones: ['13905311234', '18605315678', '0531-88661234'],
    },
  },
  {
    description: 'a logo and a shared mail provider',
    layout: `
      [64] JINLI
      [26] 温州金力阀门有限公司
      [42] 周建平
      总经理
      手机 13957712345
      开户行：中国银行股份有限公司龙湾支行
      jinli88@163.com`,
    expected: {
      name: '周建平',
      title: '总经理',
      company: '温州金力阀门有限公司',
      phones: ['13957712345'],
      emails: ['jinli88@163.com'],
    },
  },
  {
    description: 'a wrapped company that starts with a city',
    layout: `
      [28] Hangzhou Tianyu
      [28] Conveyor Belt Co., Ltd.
      [40 50,220] 孙丽(Lily Sun)
      国际贸易部 | 业务主管
      Add: No. 88 Binjiang Road, Hangzhou 310052, China
      0571-8899 1201 (Fax) / 0571-8899 1200`,
    expected: {
      name: 'Lily Sun',
      localName: '孙丽',
      title: '业务主管',
      company: 'Hangzhou Tianyu Conveyor Belt Co., Ltd.',
      phones: ['0571-8899 1200'],
    },
  },
  {
    description: 'a label on every field',
    layout: `
      公司：佛山市顺达包装有限公司
      联系人：何志明 先生
      职位：销售主管
      联系电话：0757-22334455
      手机/微信：13690012345`,
    expected: {
      name: '何志明',
      title: '销售主管',
      company: '佛山市顺达包装有限公司',
      phones: ['13690012345', '0757-22334455'],
      wechatId: '13690012345',
    },
  },
];
