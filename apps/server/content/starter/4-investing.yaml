# Model-written. Review it before teaching.
key: investing
title: Investing
summary: Put time on your side, and own a piece of many things.
lessons:
  - key: head-start
    title: Your biggest advantage is time
    body: |
      You have something that the richest investor in the world can't buy. You have about fifty years before you turn 65. Here is why that matters so much.

      ## Growth on top of growth

      Say you invest $100, and it grows 10% a year. We picked that rate to keep the math easy.

      - After one year: $100 × 1.10 = $110.
      - After two years: $110 × 1.10 = $121.
      - After three years: $121 × 1.10 = $133.10.

      You gained $10, then $11, then $12.10. You added nothing, yet each gain was bigger than the last. Your earnings began to earn money of their own. This is **compound growth**. It starts out slow and dull. Then it gets wild.

      ## Two friends, one habit

      Nia starts to invest $50 a month at 16. Camila starts the same habit at 30. Both keep going until 65. Say both earn 7% a year, added monthly.

      | Who | Puts in | Has at 65 |
      | --- | --- | --- |
      | Nia, from 16 | $29,400 | about $253,000 |
      | Camila, from 30 | $21,000 | about $90,000 |

      Nia put in only $29,400 − $21,000 = $8,400 more. But she ends up with almost three times as much. Her first dollars had 14 extra years to grow.

      Try your own numbers. What happens if you wait five years?

      {{tool:compound-growth}}

      ## A shortcut for your head

      Divide 72 by the yearly rate. The answer is about how many years your money takes to double. At 6%, that is 72 ÷ 6 = 12 years. This is the **rule of 72**.

      ## The honest part

      Real investments do not grow in a smooth line. Some years they jump. Some years they fall hard. No one can promise you 7%, and you can lose money. Prices will rise too, so those future dollars will buy less than they would today.

      That is why saving and investing have different jobs.

      - **Save** money that you will need in the next few years, and your emergency fund.
      - **Invest** money that you can leave alone for a long time, so it has a chance to recover from bad years.

      ## What you can do now

      Under 18, you generally need an adult to open a **custodial account** for you. If you have pay from a job, ask about retirement accounts too. They come with tax breaks.

      Later, an employer may offer to **match** some of what you put toward retirement. That is extra pay, so always ask about it.

      Can't spare anything yet? That is fine. Camila still ended up with more than four times what she put in. Start when you can.
    facilitatorNotes: |
      **Goal:** Each student can explain compound growth in her own words.

      **Bring:** Graph paper and calculators.

      1. **Open (5 min).** Describe Nia and Camila. Collect guesses of their totals before anyone reads.
      2. **Read (10 min).** Carry the first example forward a few more years on the board, and sketch the curve.
      3. **Do (20 min).** Pairs use the tool. How much a month would Camila need to catch up? What if the return is much lower?
      4. **Close (10 min).** Each student explains the idea as if to a younger sister. Answer the checks.

      **Watch for:** Say clearly that the rate is an example and not a forecast. Give no personal investment advice.
    questions:
      - prompt: You invest $200, and it grows 10% a year. What do you have after two years?
        choices: ["$220", "$240", "$242", "$400"]
        answer: 2
        explanation: The first year gives $200 × 1.10 = $220. The second year grows all of that, so $220 × 1.10 = $242.
      - prompt: By the rule of 72, about how long does money take to double at 8% a year?
        choices: ["9 years", "12 years", "8 years"]
        answer: 0
        explanation: Divide 72 by the rate. 72 ÷ 8 = 9, so it takes about nine years.
      - prompt: Which money is the best fit for investing in stocks?
        choices:
          [
            "Next month's phone bill",
            "Your emergency fund",
            "Money for prom this spring",
            "Money you won't need for 20 years",
          ]
        answer: 3
        explanation: Stocks can fall just when you need the cash. Money with many years ahead of it has time to recover.

  - key: stocks-bonds-funds
    title: Stocks, bonds and baskets
    body: |
      Your friend Noor runs a cookie business, and she needs money for a bigger oven. You have $100. She offers you two deals.

      **Deal one:** Lend her the money. In a year she pays it back, plus $5.

      **Deal two:** Buy a small piece of the business. If it takes off, your piece could be worth far more. If it flops, your piece could be worth nothing.

      You just met the two main kinds of investment.

      ## Lend or own

      A **bond** is a loan to a company or a government. You are paid interest, and you get your money back on a set date, as long as the borrower can pay. Bonds tend to be steadier than stocks, but they can lose value too.

      A **stock** is a share of a company. You gain if its price rises, or if it pays out some profit as a **dividend**. Over long periods, stocks as a group have tended to earn more than bonds. They have also had much bigger drops.

      > A chance of a higher return comes with higher risk. Anyone who promises big gains with no risk is wrong or lying.

      ## Don't bet it all on cookies

      Say you put $1,000 into one company, and its price falls by half. You lose $1,000 × 50% = $500.

      Now say you spread that money evenly over 20 companies. Each gets $1,000 ÷ 20 = $50. The same company falls by half, and the rest hold still. You lose $50 × 50% = $25.

      Spreading out is called **diversification**. It softens the blow when one company fails. It can't protect you when the whole market falls.

      ## Buy the basket

      You don't have to pick all those companies yourself. A **fund** pools money from many people and buys a basket of stocks or bonds. An **index fund** follows a set list, such as 500 large companies. Other funds pay managers to pick, and tend to cost more.

      ## Small fees, big bite

      A fund's yearly fee is its **expense ratio**. One percent sounds like nothing. But fees compound, just as growth does.

      Leave $10,000 alone for 40 years. At 7% a year, it grows to about $150,000. If fees cut that to 6%, it grows to about $103,000. That one point cost you almost a third of the total.

      ## Tune out the hype

      Online, people show off their wins and hide their losses. Some are paid to push a stock or a coin. Before you invest in anything, ask:

      1. Can I explain how it makes money?
      2. What does it cost to own?
      3. Would I be okay if it fell by half?
    facilitatorNotes: |
      **Goal:** Each student can tell a stock from a bond, and say why investors spread out.

      **Bring:** A die, and six made-up companies on the board.

      1. **Open (5 min).** Pitch Noor's two deals. Students choose one and say why.
      2. **Read (10 min).** Link each deal to its real name.
      3. **Do (20 min).** Half the teams back one company, and half spread evenly over all six. Each round, roll for one company that doubles and one that halves. After five rounds, compare the range of results.
      4. **Close (10 min).** Ask whether the top team was skilled or lucky. Answer the checks.

      **Watch for:** Students may ask what to buy. Name no stock, fund or app. Return to the three questions.
    questions:
      - prompt: When you buy a company's bond, what are you doing?
        choices: ["Buying part of the company", "Lending it money", "Opening an insured account"]
        answer: 1
        explanation: A bond is a loan, and a stock is a share of ownership. Neither is insured like a bank deposit.
      - prompt: You split $500 evenly among 10 companies. One goes to zero, and the rest don't move. How much do you lose?
        choices: ["$50", "$10", "$250", "$500"]
        answer: 0
        explanation: Each company held $500 ÷ 10 = $50. Spreading out kept the rest of your money away from that failure.
      - prompt: Two funds hold the very same stocks. One charges 0.1% a year, and the other 1%. Which leaves you with more?
        choices: ["The one that charges 1%", "They end up the same", "The one that charges 0.1%"]
        answer: 2
        explanation: The same stocks earn the same return. The lower fee leaves more of it with you, year after year.
