# Model-written. Review it before teaching.
key: spending
title: Spending
summary: Put your money toward what you care about.
lessons:
  - key: first-budget
    title: A budget you will really use
    body: |
      Sofía takes home $400 a month from babysitting and a weekend job. She never buys anything big. Yet by the 20th she is always down to a few dollars.

      She is not bad with money. She just can't see it. A **budget** is a plan that lets you see your money before it leaves.

      ## First, be a detective

      Sofía writes down all that she spends for one month. No guilt, just facts. One line jumps out. She buys a $6 drink after school about 15 times a month: $6 × 15 = $90.

      That is more than her phone bill. Is that bad? Only she can say. If those drinks are her best time with friends, they may be worth it. If she barely tastes them, she just found some money.

      ## Give each dollar a job

      One simple plan splits your take-home pay three ways.

      - Half for **needs**, such as bus fare, your phone or helping at home: $400 × 50% = $200.
      - Some for **wants**, such as snacks, clothes and shows: $400 × 30% = $120.
      - The rest for **saving**: $400 × 20% = $80.

      This is called the 50/30/20 plan. It is a place to start, not a law. If you help with rent, your needs may take far more than half. If you have no bills, you might save half. The only firm rule is that the parts can't add up to more than you have.

      ## Three kinds of costs

      **Fixed** costs are the same each month, like a phone plan. **Variable** costs move around, like food. Those are often the easiest to change quickly.

      Then there are the costs that come **once in a while**: prom, gifts, test fees. They feel like surprises, but you can see them coming. Sofía expects prom to cost $240, and it is six months away. So she sets aside $240 ÷ 6 = $40 a month.

      ## When the plan breaks

      It will. One month Sofía spends $25 too much on a friend's birthday. She doesn't quit. She takes $25 from her clothes money and moves on.

      Every dollar spent on one thing can't be spent on another. The next best thing that you gave up is called the **opportunity cost**. A budget doesn't remove that trade. It lets you make it on purpose.

      > Leave room for fun. A plan with no fun in it lasts about a week.

      ## Your turn

      For the next seven days, note all that you spend. Then circle one thing that was worth it, and one thing that was not. If your pay changes a lot, plan around a slow month. Anything extra is a bonus.
    facilitatorNotes: |
      **Goal:** Each student builds a monthly plan and changes it after a surprise.

      **Bring:** Twenty beans or paper clips for each pair, and cards with costs on them.

      1. **Open (5 min).** Ask what small thing is always worth the money.
      2. **Read (10 min).** Sort Sofía's costs into needs and wants. Let students disagree.
      3. **Do (20 min).** Pairs spend their beans across the cards. Then take four beans away, as their hours were cut. What goes first?
      4. **Close (10 min).** Answer the checks, and set up the seven-day log.

      **Watch for:** Use made-up incomes. Nobody should have to say what her family earns.
    questions:
      - prompt: You take home $300 a month and follow the 50/30/20 plan. How much do you save?
        choices: ["$20", "$30", "$60", "$90"]
        answer: 2
        explanation: Saving is the 20% part, so $300 × 20% = $60.
      - prompt: A class trip costs $180 and is nine months away. What should you set aside each month?
        choices: ["$18", "$20", "$45"]
        answer: 1
        explanation: Spread the cost over the time that you have. $180 ÷ 9 = $20.
      - prompt: You have money for a concert or for shoes, and you pick the concert. What is the opportunity cost?
        choices: ["The shoes", "The tax on the ticket", "Nothing, if you had fun"]
        answer: 0
        explanation: Opportunity cost is the next best thing that you gave up. Even a great choice has one.

  - key: real-price
    title: Spot the real price
    body: |
      It is 11 at night. Imani sees a jacket in a video. "Only 2 left!" says the store. A timer is ticking. And it's just four easy payments of $22.

      Every part of that screen was built to make her tap before she thinks. Here is how to slow it down.

      ## Trick 1: The small number

      Four payments of $22 feels like $22. It is really 4 × $22 = $88.

      **Buy now, pay later** plans are loans. Many charge no interest if you pay on time, but some charge late fees. They are also easy to stack. Three small plans can all come due in the same week.

      Subscriptions use the same trick. An app that costs $12 a month costs $12 × 12 = $144 a year. If you start a free trial, set a reminder to cancel before it ends.

      ## Trick 2: The big "was" price

      A tag says "Was $120, now $88." Your brain grabs the first number and judges the second one by it. This is called **anchoring**. But you did not gain $32. You spent $88.

      Cover the old price with your thumb. Would you still want it?

      ## Trick 3: The rush

      Timers and "almost gone" alerts make you afraid to miss out. Some are real. Some start over when you reload the page. And the person in the video may be paid to love that jacket. Look for words like "ad" or "sponsored."

      Your best defense is free: **wait one day**. If you still want it tomorrow, and it fits your plan, enjoy it.

      ## Three ways to see clearly

      **Price per unit.** A 12-ounce shampoo for $6 costs $6 ÷ 12 = $0.50 an ounce. A 20-ounce bottle for $8 costs $8 ÷ 20 = $0.40 an ounce. The big one is the better deal, as long as you use it all.

      **Price per use.** Boots for $90 that you wear 100 times cost $90 ÷ 100 = $0.90 a wear. A $24 top that you wear twice costs $24 ÷ 2 = $12 a wear. Cheap and good value are not the same.

      **Price in hours.** Imani takes home $11 an hour. The jacket costs $88 ÷ $11 = 8 hours of work. That is her whole Saturday.

      ## Before you tap

      1. Find the total, with tax, shipping and fees.
      2. Check the price at one other store.
      3. Read the return policy, and keep the receipt.

      If an order never comes, write to the seller first. If that fails and you paid by card, ask the card company how to dispute the charge.

      Imani sleeps on it. In the morning, there are still "only 2 left."
    facilitatorNotes: |
      **Goal:** Each student can name a sales trick and work out a total price.

      **Bring:** Printed ads or checkout pages, with brands covered.

      1. **Open (5 min).** Own up to a thing that you bought and never used.
      2. **Read (10 min).** Have students mark each trick in your ads.
      3. **Do (20 min).** Groups design the pushiest ad they can for a plain pencil. Other groups call out the tricks and find the true price.
      4. **Close (10 min).** Each student writes one rule for her own shopping. Answer the checks.

      **Watch for:** Keep shame out of it. These tricks work on adults too, and buying in bulk takes cash that not everyone has.
    questions:
      - prompt: Headphones cost four payments of $35, plus $8 for shipping. What is the total?
        choices: ["$43", "$140", "$172", "$148"]
        answer: 3
        explanation: Add every payment and every fee. 4 × $35 + $8 = $148.
      - prompt: Which costs less for each granola bar?
        choices: ["10 bars for $5", "6 bars for $3.60", "They are the same"]
        answer: 0
        explanation: The big box is $5 ÷ 10 = $0.50 a bar. The small box is $3.60 ÷ 6 = $0.60 a bar.
      - prompt: Why does a store show a high "was" price next to the sale price?
        choices:
          [
            "To show what it cost to make",
            "To prove that no store is cheaper",
            "To make the new price feel low",
          ]
        answer: 2
        explanation: That is anchoring. The old price tells you nothing about what the item is worth to you.
