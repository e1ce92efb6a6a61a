<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>模拟支付 Test payment</title>
    <style>
      body { margin: 0; padding: 48px 16px; background: #f4f4f9; color: #171a21; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
      main { max-width: 360px; margin: auto; padding: 24px; border-radius: 12px; background: #fff; }
      h1 { margin: 0 0 24px; font-size: 40px; }
      small { color: #5c6575; }
      button { width: 100%; min-height: 48px; margin-top: 12px; border: 0; border-radius: 12px; background: #ececf4; color: inherit; font: inherit; font-weight: 600; }
      button:first-child { background: #6a35e0; color: #fff; }
    </style>
  </head>
  <body>
    <main>
      <small>模拟支付，不会扣款 · Test payment, no money moves</small>
      <p>{{.Description}}</p>
      <h1>¥{{.Amount}}</h1>
      {{if eq .Outcome "succeed"}}
      <p role="status">支付成功，请返回镇好<br />Paid. Return to the app.</p>
      {{else if eq .Outcome "fail"}}
      <p role="status">支付失败，请返回镇好<br />Payment failed. Return to the app.</p>
      {{else if eq .Outcome "late"}}
      <p role="status">结果将在 {{.DelaySeconds}} 秒后送达<br />The result arrives in {{.DelaySeconds}} seconds.</p>
      {{else}}
      <form method="post">
        <button name="outcome" value="succeed">支付成功 Succeed</button>
        <button name="outcome" value="fail">支付失败 Fail</button>
        <button name="outcome" value="late">延迟到账 Succeed late</button>
      </form>
      {{end}}
    </main>
  </body>
</html>
