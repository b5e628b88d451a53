const CHARACTER_PAIRS = [
  '萬万 億亿 兩两 個个 塊块 圓圆 幣币 歐欧 韓韩 鎊镑 臺台 隻只 條条 張张 顆颗 雙双 對对 組组 噸吨 櫃柜',
  '週周 禮礼 點点 訂订 單单 價价 貨货 費费 樣样 開开 質质 預预 發发 現现 產产 廠厂 證证 認认 過过 辦办',
  '請请 沒没 無无 還还 嗎吗 麼么 這这 們们 為为 約约 話话 給给 報报 賣卖 買买 錢钱 稅税 運运 郵邮 裝装',
  '號号 後后 內内 時时 間间 數数 幾几 額额 銷销 營营 業业 資资 員员 庫库 總总 優优 錯错 說说 講讲 應应',
  '該该 來来 別别 標标 準准 規规 製制 購购 採采 餘余 結结 賬账 帳账 壽寿 經经 驗验 歷历 測测 試试 計计',
  '劃划 畫画 審审 獲获 離离 邊边 會会 種种 機机 電电 線线 長长 寬宽 積积 轉转 壓压 層层 頭头 議议 確确',
  '問问 題题 夠够 須须 設设 備备 將将 漲涨 調调 減减 級级 換换 維维 護护 務务 關关 區区 處处 當当 實实',
  '際际 僅仅 從从 於于 與与 並并 進进 齊齐 書书 檢检 註注 冊册 攤摊 車车 飯饭 記记 啟启 趕赶 緊紧 曆历',
  '捲卷 盤盘 輛辆 盞盏 棧栈 統统 體体 滿满 達达 舊旧 暫暂 續续 遞递 項项 佔占 潤润 門门 檻槛 絡络 聯联',
  '覆复 復复 黃黄 顏颜 側侧 據据 聽听 匯汇 簽签 節节 遲迟 誤误 戶户 國国 繳缴 喔哦 囉啰 較较 則则 態态',
].flatMap((row) => row.split(' '));

/** The simplified form of each traditional character that the Chinese tables depend on. */
export const SIMPLIFIED_CHARACTERS: ReadonlyMap<string, string> = new Map(
  CHARACTER_PAIRS.map((pair) => [pair.charAt(0), pair.charAt(1)]),
);
